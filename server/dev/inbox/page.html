<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Mail inbox · Otklik</title>
    <style>
      :root {
        color-scheme: light dark;
      }
      body {
        max-width: 44rem;
        margin: 2rem auto;
        padding: 0 1rem;
        font: 1rem/1.5 system-ui;
        overflow-wrap: anywhere;
      }
      article {
        padding: 1rem 0;
        border-top: 1px solid GrayText;
      }
      h2 {
        margin: 0;
        font-size: 1.125rem;
      }
      article p {
        white-space: pre-wrap;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Mail inbox</h1>
      <p>Messages since the dev server started, newest first. <a href="">Refresh</a></p>
      {{range .}}
      <article>
        <h2>{{.Subject}}</h2>
        <small>To {{.To}} at {{.SentAt.Local.Format "15:04:05"}}</small>
        <p>{{.Text}}</p>
        {{range .Attachments}}
        <a download="{{.FileName}}" href="data:;base64,{{encodeBase64 .Content}}">{{.FileName}}</a>
        {{end}}
      </article>
      {{else}}
      <p>No mail yet. Ask for a sign-in code in the app or the back office.</p>
      {{end}}
    </main>
  </body>
</html>
