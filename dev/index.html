<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Witherline</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #dfe2e6;
      }
      main {
        width: min(390px, 100vw);
        height: min(844px, 100vh);
        overflow: hidden;
        resize: both;
      }
      iframe {
        display: block;
        width: 100%;
        height: 100%;
        border: 0;
      }
      @media (min-width: 600px) {
        main {
          height: min(844px, 100vh - 48px);
          padding: 12px;
        }
        iframe {
          border-radius: 28px;
        }
      }
    </style>
  </head>
  <body>
    <!-- A phone-sized frame around app.html. Drag its corner to fold and unfold. -->
    <main><iframe title="Witherline"></iframe></main>
    <script>
      document.querySelector('iframe').src = `app.html${location.search}`;
    </script>
  </body>
</html>
