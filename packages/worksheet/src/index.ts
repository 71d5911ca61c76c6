export { getPageSize, type PageSizePoints, type PaperSize } from './paper';
export type { Printout, PrintoutFonts, PrintoutHoop, PrintoutPicture } from './printout';
export type { HtmlDocument } from './htmlDocument';
export { createWorksheet, type WorksheetInput } from './summary/createWorksheet';
export type { WorksheetRow } from './summary/threadTable';
export { createTemplate, type Template } from './template/createTemplate';
export { countTemplatePages, MAX_TEMPLATE_PAGE_COUNT } from './template/tileGrid';
