export function serveQrDecoderLocally(): void {}
