export {
  findReport,
  listReports,
  resolveReport,
  type StoredReport,
  storeReport,
} from './ReportStore';
