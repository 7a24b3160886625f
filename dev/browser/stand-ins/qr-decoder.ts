import { prepareZXingModule } from 'barcode-detector';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

/** In a browser expo-camera decodes with this library, which would fetch its code from a CDN. */
export function serveQrDecoderLocally(): void {
  prepareZXingModule({ overrides: { locateFile: () => decoder } });
}
