<!doctype html>
<html lang="ru">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <link rel="icon" href="/assets/logo.svg">
  <link rel="stylesheet" href="/assets/page.css">
{{- with .Article}}
  <title>{{.Title}} · Отклик</title>
  <link rel="canonical" href="{{.URL}}">
  <meta name="description" content="{{.Description}}">
  <meta property="og:type" content="article">
  <meta property="og:site_name" content="Отклик">
  <meta property="og:locale" content="ru_RU">
  <meta property="og:url" content="{{.URL}}">
  <meta property="og:title" content="{{.Title}}">
  <meta property="og:description" content="{{.Description}}">
  <meta property="og:image" content="{{.ImageURL}}">
  <meta property="article:published_time" content="{{.PublishedAt.Format "2006-01-02T15:04:05Z07:00"}}">
  <meta name="twitter:card" content="summary_large_image">
{{- else}}
  <title>Новость недоступна · Отклик</title>
{{- end}}
</head>
<body>
  <header class="masthead">
    <p class="brand"><img src="/assets/logo.svg" width="36" height="36" alt="">Отклик</p>
    {{with .Article}}<a class="button" href="otklik://news/{{.ID}}">Открыть в приложении</a>{{end}}
  </header>
  <main>
  {{- with .Article}}
    <article class="card">
      {{template "media" index .Media 0}}
      <div class="text">
        <p class="details">
          {{with .Region}}<span class="chip">{{.}}</span>{{end}}
          <time datetime="{{.PublishedAt.Format "2006-01-02T15:04:05Z07:00"}}">{{.Date}}</time>
        </p>
        <h1>{{.Title}}</h1>
        <p class="body">{{.Body}}</p>
        {{with slice .Media 1}}<ul class="gallery">{{range .}}<li>{{template "media" .}}</li>{{end}}</ul>{{end}}
      </div>
    </article>
  {{- else}}
    <div class="card text empty">
      <h1>Новость недоступна</h1>
      <p>{{if .IsNotFound}}Её сняли с публикации, или в ссылке ошибка.{{else}}Не удалось загрузить страницу. Обновите её через минуту.{{end}}</p>
      <a class="button" href="otklik://news">Все новости в приложении</a>
    </div>
  {{- end}}
  </main>
  <footer>В приложении «Отклик» можно подать обращение в прокуратуру, следить за ответом и записаться на приём.</footer>
</body>
</html>

{{- define "media"}}
{{- if eq .Kind "video"}}
<video controls playsinline preload="none" src="{{getMediaPath .ID}}" poster="{{getMediaPath .ThumbnailID}}" aria-label="Видео к новости"></video>
{{- else}}
<a href="{{getMediaPath .ID}}"><img src="{{getMediaPath .ThumbnailID}}" alt="Фото к новости: открыть в полном размере"></a>
{{- end}}
{{- end}}
