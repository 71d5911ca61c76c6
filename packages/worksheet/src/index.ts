export type { HtmlDocument } from './htmlDocument';
export { getPageSize, type PageSizePoints, type PaperSize } from './paper';
export type { Printout, PrintoutHoop, PrintoutPicture } from './printout';
export { createWorksheet, type WorksheetInput } from './summary/createWorksheet';
export type { WorksheetRow } from './summary/threadTable';
export { createTemplate } from './template/createTemplate';
export { countTemplatePages, MAX_TEMPLATE_PAGE_COUNT } from './template/tileGrid';
