{{define "interruptedRequest"}}
<input type="hidden" name="next" value="{{.URL}}">
{{if .IsForm}}<input type="hidden" name="isForm" value="on" data-unsaved>{{end}}
{{if .HadFiles}}<input type="hidden" name="hadFiles" value="on">{{end}}
{{range $name, $values := .Values}}{{range $values}}<input type="hidden" name="kept.{{$name}}" value="{{.}}">{{end}}{{end}}
{{end}}

{{define "signInError"}}
{{with .GetError ""}}<p class="notice danger" role="alert">{{template "icon" "alert"}}{{.}}</p>{{end}}
{{end}}
