import { updateWebExport } from './webExport';

updateWebExport();
