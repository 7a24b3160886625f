<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Самобранка</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="preview.css" />
    <script type="module" src="preview.js"></script>
  </head>
  <body>
    <figure data-phone="guest">
      <figcaption>Guest's phone</figcaption>
      <iframe title="Guest's phone" allow="camera; geolocation"></iframe>
    </figure>
    <figure data-phone="staff">
      <figcaption>Staff phone</figcaption>
      <iframe title="Staff phone" allow="camera; geolocation"></iframe>
    </figure>
    <aside>
      <h1>Самобранка</h1>
      <h2>Test logins</h2>
      <ul id="logins" class="card"></ul>
      <h2><label for="outcome">Payment service</label></h2>
      <select id="outcome"></select>
      <h2>Messages caught</h2>
      <ol id="messages" aria-live="polite"></ol>
    </aside>
  </body>
</html>
