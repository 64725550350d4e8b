const notice = document.createElement('div');
notice.className = 'preview-mail';

async function showCode(email: string): Promise<void> {
  const query = new URLSearchParams({ email: email.trim().toLowerCase() });
  const response = await fetch(`/api/dev/mailbox?${query}`);
  notice.textContent = `Dev mailbox: ${(await response.json()).code}`;
  document.body.append(notice);
}

/** Shows the emailed code over the app until it is accepted. */
export function installSignInCodeNotice(): void {
  const sendRequest = window.fetch;
  window.fetch = async (input, init) => {
    const request = new Request(input, init);
    const isCodeRequest = request.url.endsWith('/auth/code');
    const body = isCodeRequest ? await request.clone().json() : null;
    const response = await sendRequest(request);
    if (response.ok && isCodeRequest) {
      void showCode(body.email);
    } else if (response.ok && request.url.endsWith('/auth/verify')) {
      notice.remove();
    }
    return response;
  };
}
