import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import type { Attachment } from '@/domain/documents/attachment';
import { FileView } from './FileView';
import { PageControl } from './PageControl';

interface FilePagerProps {
  files: Attachment[];
  fileIndex: number;
  onFileIndexChange: (fileIndex: number) => void;
}

export function FilePager({ files, fileIndex, onFileIndexChange }: FilePagerProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<Attachment>>(null);
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState<number>();
  const [isZoomed, setIsZoomed] = useState(false);
  // A zoomed image or PDF needs horizontal drags, and the PDF view does not report its zoom.
  const isSwipeEnabled = !isZoomed && files.every(({ mime }) => mime === 'image/jpeg');

  function showFile(index: number): void {
    listRef.current?.scrollToIndex({ index, animated: false });
    onFileIndexChange(index);
  }

  function resizePages({ nativeEvent }: LayoutChangeEvent): void {
    setHeight(nativeEvent.layout.height);
    // Rotating a tablet changes the offset of every page.
    showFile(fileIndex);
  }

  function trackScrollOffset(offset: number): void {
    const index = Math.round(offset / width);
    if (files[index]) onFileIndexChange(index);
  }

  return (
    <View className="flex-1" onLayout={resizePages}>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        data={files}
        keyExtractor={({ path }) => path}
        getItemLayout={(_files, index) => ({ index, length: width, offset: width * index })}
        initialNumToRender={2}
        windowSize={3}
        removeClippedSubviews={false}
        scrollEnabled={isSwipeEnabled}
        showsHorizontalScrollIndicator={false}
        onScroll={({ nativeEvent }) => trackScrollOffset(nativeEvent.contentOffset.x)}
        renderItem={({ item: file, index }) => (
          <View style={{ width, height }}>
            <FileView
              file={file}
              label={t('viewer.photo', { position: index + 1 })}
              onZoomChange={setIsZoomed}
            />
          </View>
        )}
      />
      {files.length > 1 && !isZoomed ? (
        <PageControl pageIndex={fileIndex} pageCount={files.length} onSelect={showFile} />
      ) : null}
    </View>
  );
}
