<!doctype html>
<html lang="en" data-backend="%BACKEND%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Wegbaken preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="phone">
      <div id="app"></div>
      <div id="alert"></div>
    </div>
    <aside id="panel"></aside>
    <script src="%BUNDLE_PATH%"></script>
  </body>
</html>
