{{/* The argument is an *appointments.Appointment. */}}
{{define "visitor"}}
<div class="stack tight breakable">
  <div>
    <strong>{{if .UserID.Valid}}{{or .VisitorName (t "appointments.noName")}}{{else}}{{t "appointments.accountDeleted"}}{{end}}</strong>
    {{with .AccountEmail}}<p class="muted">{{.}}</p>{{end}}
  </div>
  {{with .Reason}}<p class="prose">{{.}}</p>{{end}}
  {{with .CancellationReason}}<p class="muted">{{t "appointments.cancellationReason"}}: {{.}}</p>{{end}}
</div>
{{end}}

{{/* The argument is an openapi.AppointmentStatus. */}}
{{define "statusChip"}}
<span class="chip{{if eq . "booked"}} info{{else if eq . "attended"}} success{{else if eq . "missed"}} danger{{end}}">{{t (print "appointments.status." .)}}</span>
{{end}}

{{/* The argument is an appointments.Summary. */}}
{{define "conflictNotice"}}
{{if .ConflictCount}}
<p class="notice warning no-print">{{template "icon" "alert"}}
  <span>{{t "appointments.conflicts.notice" "Count" .ConflictCount}} <a href="/admin/appointments/conflicts?office={{.OfficeID}}">{{t "appointments.conflicts.open"}}</a></span>
</p>
{{end}}
{{end}}

{{/* The argument is "week" or "closedDays". */}}
{{define "scheduleHeader"}}
<div class="page-header">
  <div>
    <h1>{{t "schedule.title"}}</h1>
    <p>{{t "schedule.intro"}}</p>
  </div>
</div>
<nav class="row" aria-label="{{t "schedule.title"}}">
  <a class="pill" href="/admin/schedule"{{if eq . "week"}} aria-current="true"{{end}}>{{t "schedule.week"}}</a>
  <a class="pill" href="/admin/schedule/closed-days"{{if eq . "closedDays"}} aria-current="true"{{end}}>{{t "closedDays.title"}}</a>
</nav>
{{end}}
