import type { Size } from '@/domain/geometry';

export interface DocumentViewProps {
  /** A document of one page. */
  html: string;
  /** The page's size, in CSS pixels. */
  pageSize: Size;
  scale: number;
}
