import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useStartPressGuard } from '@/context/PressGuardProvider';
import type { Attachment } from '@/domain/documents/attachment';
import type { FormField } from '@/hooks/forms/useFormField';
import { FileTile } from './FileTile';

/** Three removable files a row. `children` fill the next cell, or the whole row without files. */
export function FileTiles({
  value: files,
  onChange,
  children,
}: PropsWithChildren<FormField<Attachment[]>>): ReactNode {
  const startPressGuard = useStartPressGuard();

  function removeFile(removedPath: string): void {
    startPressGuard();
    onChange(files.filter(({ path }) => path !== removedPath));
  }

  return (
    <View className="-m-[5px] flex-row flex-wrap">
      {files.map((file, index) => (
        <View key={file.path} className="w-[33.3%] p-[5px]">
          <FileTile file={file} position={index + 1} onRemove={() => removeFile(file.path)} />
        </View>
      ))}
      {children ? (
        <View className={`p-[5px] ${files.length === 0 ? 'w-full' : 'w-[33.3%]'}`}>{children}</View>
      ) : null}
    </View>
  );
}
