<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kothar preview</title>
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        gap: 40px;
        justify-content: center;
        align-items: center;
        min-height: 100vh;
        margin: 0;
        background: #e6e9ed;
        color: #111418;
        font:
          15px/1.5 system-ui,
          sans-serif;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 40px);
        border: 10px solid #21202b;
        border-radius: 38px;
        background: #fff;
      }
      aside {
        width: 380px;
        padding: 24px;
        border-radius: 20px;
        background: #fff;
      }
      h1 {
        margin: 0;
        font-size: 22px;
      }
      h2 {
        margin: 20px 0 4px;
        font-size: 15px;
      }
      p {
        margin: 0;
        color: #5b6470;
      }
      table {
        width: 100%;
        border-collapse: collapse;
      }
      td {
        padding: 5px 0;
        border-top: 1px solid #eef0f2;
      }
      td:last-child,
      #code {
        font-family: ui-monospace, monospace;
        user-select: all;
      }
      #code {
        color: #007a5c;
        font-size: 34px;
        font-weight: 700;
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="Kothar" allow="geolocation"></iframe>
    <aside>
      <h1>Kothar preview</h1>
      <p>The phone app with browser stand-ins. Keep it open in one tab only.</p>
      <h2>Test logins</h2>
      <table id="logins"></table>
      <h2>Latest code</h2>
      <div id="code">------</div>
      <p id="recipient">No code has been sent yet.</p>
      <h2>Network</h2>
      <label><input id="airplane-mode" type="checkbox" /> Airplane mode</label>
    </aside>
    <script type="module">
      const airplaneMode = document.querySelector('#airplane-mode');
      airplaneMode.checked = localStorage.getItem('preview.airplaneMode') === 'true';
      airplaneMode.onchange = () => localStorage.setItem('preview.airplaneMode', airplaneMode.checked);

      for (const { role, name, phoneNumber } of await (await fetch('/preview/logins')).json()) {
        const row = document.querySelector('#logins').insertRow();
        for (const text of [role, name, phoneNumber]) row.insertCell().textContent = text;
      }

      setInterval(async () => {
        const message = await (await fetch('/preview/latest-code')).json();
        const code = document.querySelector('#code');
        if (!message || code.textContent === message.code) return;
        code.textContent = message.code;
        document.querySelector('#recipient').textContent = `Sent to ${message.recipient}`;
      }, 1000);
    </script>
  </body>
</html>
