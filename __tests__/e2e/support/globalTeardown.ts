export default function stopSharedPreview() {
  globalThis.sharedPreview.stop();
}
