import type {
  AuthBrowser,
  AuthSessionResult,
} from '../../src/services/authBrowser';

/** Shows the fake bank's consent page, which posts its redirect URL to the parent window. */
export const iframeAuthBrowser: AuthBrowser = {
  openAuthSession(url) {
    const closeButton = document.createElement('button');
    closeButton.textContent = 'Close browser';
    const frame = document.createElement('iframe');
    frame.title = 'Bank consent';
    frame.src = url;
    const overlay = document.createElement('div');
    overlay.className = 'preview-overlay';
    overlay.append(closeButton, frame);
    document.body.append(overlay);

    return new Promise(resolve => {
      function closeSession(result: AuthSessionResult) {
        window.removeEventListener('message', handleMessage);
        overlay.remove();
        resolve(result);
      }

      function handleMessage({ source, data }: MessageEvent) {
        if (source === frame.contentWindow && data?.type === 'bank-redirect') {
          closeSession({ type: 'redirect', url: data.url });
        }
      }

      window.addEventListener('message', handleMessage);
      closeButton.onclick = () => closeSession({ type: 'cancelled' });
    });
  },
};
