{{define "accessChip"}}
{{if .IsActive}}<span class="chip success">{{t "staff.isActive"}}</span>{{else}}<span class="chip">{{t "staff.isDisabled"}}</span>{{end}}
{{end}}
