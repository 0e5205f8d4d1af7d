{{define "statusChip"}}
{{if .IsActive}}<span class="chip success">{{t "offices.isActive"}}</span>{{else}}<span class="chip">{{t "offices.isInactive"}}</span>{{end}}
{{end}}
