<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; style-src 'unsafe-inline'; connect-src data: blob:; media-src mediastream: blob:; img-src data:"
    />
    <title>Room video</title>
    <style>
      body {
        margin: 0;
        overflow: hidden;
      }
      video {
        position: absolute;
        object-fit: cover;
      }
      .mirrored {
        transform: scaleX(-1);
      }
      /* iOS stops updating a canvas or a video that is detached or has `display: none`. */
      .invisible {
        position: absolute;
        width: 1px;
        height: 1px;
        opacity: 0.01;
      }
    </style>
  </head>
  <body>
    <script id="canvaskit-wasm" type="application/gzip">
      CANVASKIT_WASM_GZIP_BASE64
    </script>
    <script>
      MAIN_SCRIPT;
    </script>
  </body>
</html>
