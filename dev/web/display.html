<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Riwaq</title>
  <link rel="icon" href="/logo.svg" />
  <div id="root"></div>
  <script type="module" src="/hallDisplay.ts"></script>
</html>
