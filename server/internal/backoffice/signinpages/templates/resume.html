{{define "title"}}{{t "signIn.resumeTitle"}}{{end}}

{{define "content"}}
<form class="card empty" method="post" action="{{.URL}}">
  <span class="icon-circle success">{{template "icon" "check"}}</span>
  <h1>{{t "signIn.resumeTitle"}}</h1>
  <p data-unsaved>{{t "signIn.resumeHint"}}</p>
  {{if .HadFiles}}<p class="notice warning">{{template "icon" "alert"}}{{t "signIn.resumeWithoutFiles"}}</p>{{end}}
  {{range $name, $values := .Values}}{{range $values}}<input type="hidden" name="{{$name}}" value="{{.}}">{{end}}{{end}}
  <button class="button primary" autofocus{{if .HadFiles}} name="filesLost" value="on"{{end}}>{{t "signIn.resume"}}</button>
</form>
{{end}}
