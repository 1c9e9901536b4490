export const PDF_ROUTE = '/render-pdf';
