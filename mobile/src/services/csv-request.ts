import type { Call } from './http';

export interface CsvRequest {
  path: string;
  query: Call['query'];
  fileName: string;
}
