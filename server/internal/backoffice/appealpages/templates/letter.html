{{define "title"}}{{t "appeal.letterTitle" "Number" .Appeal.RegistrationNo}}{{end}}

{{define "content"}}
{{template "printToolbar" .}}
{{with .Appeal}}
<article class="card sheet narrow">
  <div class="grid">
    <p><strong>{{.Reply.OfficeName}}</strong><br>{{formatDate (.Reply.At.In $.Location)}}</p>
    <p><strong>{{.GetFullName}}</strong><br>{{with .CompanyName}}{{.}}<br>{{end}}{{.PostalAddress}}</p>
  </div>
  <div class="stack">
    <h1>{{template "title" $}}</h1>
    <p class="prose">{{.Reply.Note}}</p>
    {{with $.Links.RedirectedTo}}<p class="prose">{{template "redirectionTarget" .}}</p>{{end}}
    {{with .Reply.Attachment}}<div class="stack tight"><h2>{{t "appeal.enclosure"}}</h2>{{template "file" .}}</div>{{end}}
  </div>
  <div class="grid">
    <p><strong>{{.Reply.AuthorName}}</strong></p>
    <p class="muted">{{t "appeal.field.signature"}}</p>
  </div>
</article>
{{end}}
{{end}}
