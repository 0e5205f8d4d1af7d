{{define "title"}}{{template "entryTitle" .}}{{end}}
{{define "content"}}{{template "entryForm" .}}{{end}}

{{define "textFields"}}
{{template "input" newField .Form "title" "content.field.title" "required" true}}
{{template "select" newField .Form "region" "content.news.region" "choices" .Choices "blank" (t "content.news.national")}}
{{template "textarea" newField .Form "body" "content.news.body" "rows" 12 "hint" (t "content.news.bodyHint")}}
{{end}}

{{define "mediaFields"}}
<p>{{t "content.news.mediaHint" "Limit" .Kind.MaxMediaCount}}</p>
{{template "mediaList" .}}
{{template "photosField" .}}
<div class="grid">
  {{template "fileInput" newField .Form "video" "content.news.addVideo" "accept" "video/mp4,video/quicktime"
    "maxBytes" .MaxBytes.video "hint" (t "content.news.videoHint" "Limit" (formatBytes .MaxBytes.video))}}
  {{template "fileInput" newField .Form "poster" "content.news.poster" "accept" "image/jpeg,image/png"
    "maxBytes" .MaxBytes.photo "hint" (t "content.news.posterHint")}}
</div>
{{template "uploadButton" .}}
<script type="module" src="{{getStaticURL "poster.js"}}"></script>
{{end}}

{{define "preview"}}
<div class="stack tight">
  <h2>{{or (.Form.Get "title") (t "content.untitled")}}</h2>
  <p class="muted">{{formatDateTime .PreviewTime .Location}}{{with .Form.Get "region"}} · {{.}}{{end}}</p>
</div>
{{with .Media}}
<ul class="gallery">
  {{range .}}
    <li>
      {{if eq .Kind "video"}}
        <video controls preload="none" src="/admin/media/{{.ID}}" poster="/admin/media/{{.ThumbnailID}}" aria-label="{{.FileName}}"></video>
      {{else}}
        <img src="/admin/media/{{.ID}}" alt="{{.FileName}}">
      {{end}}
    </li>
  {{end}}
</ul>
{{end}}
<p class="prose">{{.Form.Get "body"}}</p>
{{end}}
