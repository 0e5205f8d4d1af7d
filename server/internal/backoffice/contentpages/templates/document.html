{{define "title"}}{{template "entryTitle" .}}{{end}}
{{define "content"}}{{template "entryForm" .}}{{end}}

{{define "textFields"}}
{{if not .Choices}}
  <p class="notice info">{{template "icon" "info"}}<a href="/admin/categories">{{t "content.document.noCategories"}}</a></p>
{{end}}
{{template "input" newField .Form "title" "content.field.title" "required" true}}
{{template "select" newField .Form "categoryId" "content.document.category" "choices" .Choices "blank" (t "content.document.chooseCategory") "required" true}}
{{template "textarea" newField .Form "appealText" "content.document.appealText" "rows" 10 "optional" true "hint" (t "content.document.appealTextHint")}}
{{end}}

{{define "mediaFields"}}
{{template "documentFile" .}}
{{template "fileInput" newField .Form "file" (or (and .Media "content.document.replaceFile") "content.document.addFile") "accept" ".pdf,.docx"
  "maxBytes" .MaxBytes.document "hint" (t "content.document.fileHint" "Limit" (formatBytes .MaxBytes.document))}}
{{end}}

{{define "preview"}}
<div class="stack tight">
  <h2>{{or (.Form.Get "title") (t "content.untitled")}}</h2>
  {{range .Choices}}{{if eq .Value ($.Form.Get "categoryId")}}<p class="muted">{{.Label}}</p>{{end}}{{end}}
</div>
{{template "documentFile" .}}
{{with .Form.Get "appealText"}}<p class="prose">{{.}}</p>{{end}}
{{end}}

{{define "documentFile"}}
{{range .Media}}
<div class="row">
  <span class="icon-circle">{{template "icon" "document"}}</span>
  <div class="grow"><strong>{{.FileName}}</strong><p class="muted">{{formatBytes .SizeBytes}}</p></div>
  <a class="button" href="/admin/media/{{.ID}}" download>{{template "icon" "download"}}{{t "content.document.download"}}</a>
</div>
{{end}}
{{end}}
