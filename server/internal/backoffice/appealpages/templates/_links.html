{{/* The argument is an appeals.Links. */}}
{{define "linkNotices"}}
{{with .Escalated}}
  <p class="notice info">{{template "icon" "up"}}<span>{{t "appeal.escalationHint"}} {{template "linkedAppeal" .}}.</span></p>
{{end}}
{{with .RedirectedFrom}}
  <div class="notice info">
    {{template "icon" "redirect"}}
    <div class="stack tight">
      <p>{{t "appeal.redirectedFromHint"}} {{template "linkedAppeal" .}}. {{t "appeal.redirectedDeadlineHint"}}</p>
      <p class="prose"><strong>{{t "appeal.redirect.text"}}:</strong> {{.RedirectionReason}}</p>
    </div>
  </div>
{{end}}
{{with .RedirectedTo}}
  <p class="notice info">{{template "icon" "redirect"}}<span>{{template "redirectionTarget" .}}</span></p>
{{end}}
{{end}}

{{/* The argument of the templates below is an *appeals.LinkedAppeal. */}}
{{define "redirectionTarget"}}{{t "appeal.redirectedToHint"}} {{template "linkedAppeal" .}}.{{end}}

{{define "linkedAppeal" -}}
{{$number := t "appeal.number" "Number" .RegistrationNo -}}
<span class="nowrap">{{if .IsReadable}}<a href="/admin/appeals/{{.ID}}">{{$number}}</a>{{else}}{{$number}}{{end}}</span> ({{.OfficeName}})
{{- end}}
