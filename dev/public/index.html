<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Passus</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws no focus ring; TextField colours its own border. */
      input {
        outline: none;
      }
      /* react-native-web ignores thumbColor while a switch is on. */
      div:has(+ input[role="switch"]) {
        background-color: white !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
