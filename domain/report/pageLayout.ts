/** In points, of which an inch has 72. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

const A4: PageLayout = { width: 595, height: 842, margin: 36 };
const LETTER: PageLayout = { width: 612, height: 792, margin: 36 };

export function getPageLayout(countryCode: string | null): PageLayout {
  return countryCode === 'US' || countryCode === 'CA' ? LETTER : A4;
}
