const DISPLAY_DURATION_MS = 30_000;

async function showCode(email: string): Promise<void> {
  const response = await fetch(
    `/api/dev/mailbox?${new URLSearchParams({ email })}`,
  );
  const { code } = await response.json();
  const notice = document.createElement('div');
  notice.className = 'preview-mail';
  notice.textContent = `Dev mailbox: ${code}`;
  document.querySelector('.preview-mail')?.remove();
  document.body.append(notice);
  setTimeout(() => notice.remove(), DISPLAY_DURATION_MS);
}

/** Shows each emailed code over the app, as a phone's mail notification would. */
export function installSignInCodeNotice(): void {
  const sendRequest = window.fetch;
  window.fetch = async (input, init) => {
    const isCodeRequest =
      input instanceof Request && input.url.endsWith('/auth/code');
    const body = isCodeRequest ? await input.clone().json() : null;
    const response = await sendRequest(input, init);
    if (body !== null && response.ok) {
      void showCode(body.email.trim().toLowerCase());
    }
    return response;
  };
}
