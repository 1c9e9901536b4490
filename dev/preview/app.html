<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Tilth</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #app {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #app {
        display: flex;
        font-family:
          -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
      }
      /* react-native-web ignores a Switch's thumbColor while it is on. */
      div:has(+ input[role='switch']) {
        background-color: #fffcf6 !important;
      }
    </style>
  </head>
  <body>
    <main id="app"></main>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
