<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Trail Weather Forecast</title>
    <link rel="icon" href="./icon.svg" />
    <link rel="apple-touch-icon" href="./icon-192.png" />
    <meta name="theme-color" content="#272B2E" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <aside id="home-screen" hidden>
      <p>
        <b>Add this to your Home Screen first.</b>
        <span>
          Then open it there once with signal. What you save in this tab will not be there, and
          Safari can delete it after 7 days.
        </span>
      </p>
      <button type="button">OK</button>
    </aside>
    <div id="root"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
