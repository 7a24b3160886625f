export type ScannerProps = object;
