{{/* The argument is an appeals.Status. */}}
{{define "statusChip" -}}
<span class="chip
  {{- if eq . "submitted"}} info
  {{- else if eq . "inReview"}} accent
  {{- else if eq . "answered"}} success
  {{- else if eq . "rejected"}} danger{{end}}">{{t (print "appeal.status." .)}}</span>
{{- end}}

{{/* The argument of the templates below is an *appeals.Appeal. */}}
{{define "deadlineChip"}}
{{if .IsOverdue}}<span class="chip danger">{{t "appeal.overdue"}}</span>
{{else if .IsDueSoon}}<span class="chip warning">{{t "appeal.dueSoon"}}</span>
{{else if and .IsExtended .Status.IsOpen}}<span class="chip">{{t "appeal.extended"}}</span>{{end}}
{{end}}

{{define "markChips"}}
{{if .EscalatesID}}<span class="chip">{{t "appeal.escalation"}}</span>{{end}}
{{if .IsArchived}}<span class="chip">{{t "appeal.replyByPost"}}</span>{{end}}
{{end}}
