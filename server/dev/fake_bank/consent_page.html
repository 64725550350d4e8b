<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>$institution_name</title>
    <style>
      :root {
        color-scheme: light dark;
        --accent: light-dark(#173a6a, #9dc1f5);
        --background: light-dark(#f3f5f9, #10151d);
        --surface: light-dark(#ffffff, #1b222e);
        --border: light-dark(#d5dbe6, #333d4d);
        --text: light-dark(#141b26, #edf1f7);
        --muted: light-dark(#535f72, #a3aec0);
        --error: light-dark(#b42318, #ff9c92);
      }
      * { box-sizing: border-box; }
      body { margin: 0; background: var(--background); color: var(--text); font: 15px/1.4 system-ui, sans-serif; }
      header { display: flex; align-items: center; gap: 10px; padding: 14px 20px; background: #173a6a; color: #fff; }
      header b { flex: 1; font: 600 19px Georgia, serif; }
      header span { padding: 2px 8px; border: 1px solid #ffffff80; border-radius: 4px; font-size: 12px; white-space: nowrap; }
      form { max-width: 440px; margin: 0 auto; padding: 20px 20px 0; }
      h1 { margin: 0 0 6px; font-size: 21px; line-height: 1.25; }
      p { margin: 0 0 16px; color: var(--muted); }
      fieldset { min-width: 0; margin: 0 0 12px; padding: 0; border: 0; }
      legend, .field { display: block; margin-bottom: 6px; padding: 0; font-size: 13px; font-weight: 600; }
      .option { display: flex; align-items: center; gap: 12px; margin-bottom: 8px; padding: 10px 14px; border: 1px solid var(--border); border-radius: 8px; background: var(--surface); cursor: pointer; }
      .option:has(:checked) { border-color: var(--accent); box-shadow: 0 0 0 1px var(--accent); }
      .option input { flex: none; width: 18px; height: 18px; margin: 0; accent-color: var(--accent); }
      .option small { display: block; color: var(--muted); font-size: 13px; }
      #login-id { width: 100%; height: 44px; padding: 0 14px; border: 1px solid var(--border); border-radius: 8px; background: var(--surface); color: inherit; font: inherit; }
      #error { margin: 8px 0 0; color: var(--error); }
      footer { position: sticky; bottom: 0; display: flex; gap: 10px; padding: 12px 0 20px; background: var(--background); }
      button { flex: 1; height: 48px; border: 1px solid var(--accent); border-radius: 8px; background: none; color: var(--accent); font: 600 16px system-ui, sans-serif; cursor: pointer; }
      button[type='submit'] { flex: 2; background: var(--accent); color: var(--surface); }
      button:active { opacity: 0.75; }
    </style>
  </head>
  <body>
    <header>
      <svg width="24" height="24" viewBox="0 0 24 24" fill="currentColor" aria-hidden="true">
        <path d="M12 2 2 7v2h20V7zM4 11h3v7H4zm6.5 0h3v7h-3zM17 11h3v7h-3zM2 20h20v2H2z" />
      </svg>
      <b>$institution_name</b>
      <span>Test bank</span>
    </header>
    <form>
      <h1>Share your accounts with Cashvane?</h1>
      <p>Cashvane will see your balances and transactions. It cannot move money.</p>
      <fieldset>
        <legend>Choose a login</legend>
        $options
      </fieldset>
      <label class="field" for="login-id">Or enter a login ID</label>
      <input id="login-id" autocomplete="off" autocapitalize="off" />
      <p id="error" role="alert"></p>
      <footer>
        <button type="button" id="deny">Deny</button>
        <button type="submit">Allow</button>
      </footer>
    </form>
    <script>
      const form = document.querySelector('form');

      async function submitDecision(loginId) {
        const response = await fetch(location.href, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify({ login_id: loginId }),
        });
        const { url, detail } = await response.json();
        if (!response.ok) {
          document.getElementById('error').textContent = detail;
        } else if (window.parent === window) {
          location.assign(url);
        } else {
          window.parent.postMessage({ type: 'bank-redirect', url }, '*');
        }
      }

      form.addEventListener('submit', event => {
        event.preventDefault();
        submitDecision(document.getElementById('login-id').value.trim() || form.login.value);
      });
      document.getElementById('deny').addEventListener('click', () => submitDecision(null));
    </script>
  </body>
</html>
