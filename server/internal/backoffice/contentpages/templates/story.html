{{define "title"}}{{template "entryTitle" .}}{{end}}
{{define "content"}}{{template "entryForm" .}}{{end}}

{{define "textFields"}}
{{template "input" newField .Form "title" "content.field.title" "required" true "hint" (t "content.story.titleHint")}}
{{end}}

{{define "mediaFields"}}
<p>{{t "content.story.mediaHint" "Limit" .Kind.MaxMediaCount}}</p>
{{template "mediaList" .}}
{{template "photosField" .}}
{{template "uploadButton" .}}
{{end}}

{{define "preview"}}
<h2>{{or (.Form.Get "title") (t "content.untitled")}}</h2>
<ol class="gallery portrait">
  {{range .Media}}
    <li><figure class="stack tight"><img src="/admin/media/{{.ID}}" alt="{{.FileName}}"><figcaption class="prose">{{.Caption}}</figcaption></figure></li>
  {{end}}
</ol>
{{end}}
