export type ReportParams = {
  Money: undefined;
};
