<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="referrer" content="no-referrer" />
    <title>Live points – Tallywood</title>
    <link rel="icon" href="/display-page/point.svg" />
    <link rel="stylesheet" href="/display-page/styles.css" />
    <script src="/display-page/main.js" defer></script>
  </head>
  <body>
    <main>
      <h1 class="visually-hidden">Live points</h1>
      <p id="status" class="pill" role="status"></p>
      <p id="class-total" class="pill" hidden>
        <img src="/display-page/point.svg" alt="Points together" />
        <span id="class-points" class="points"></span>
      </p>
      <ul id="students" aria-label="Students"></ul>
      <div id="effects" aria-hidden="true"></div>
    </main>
  </body>
</html>
