{{/* The argument is a *quiz.Set. */}}
{{define "statusChip"}}
{{- if .IsPublished}}<span class="chip success">{{t "content.status.published"}}</span>
{{- else}}<span class="chip neutral">{{t "content.status.draft"}}</span>{{end -}}
{{end}}
