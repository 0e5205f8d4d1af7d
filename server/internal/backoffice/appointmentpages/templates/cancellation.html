{{define "title"}}{{t "appointments.cancelTitle"}}{{end}}

{{define "content"}}
{{template "backLink" buildMap "href" .ReturnURL "label" "appointments.back"}}
<div class="page-header narrow"><h1>{{t "appointments.cancelTitle"}}</h1></div>

{{with .Appointment}}
<article class="card stack tight narrow">
  <div class="row spread"><h2>{{formatDateTime .SlotStart .SlotStart.Location}}</h2>{{template "statusChip" .Status}}</div>
  {{template "visitor" .}}
</article>
{{end}}

<form class="card stack narrow" method="post">
  {{template "formErrors" .Form}}
  <input type="hidden" name="returnUrl" value="{{.ReturnURL}}">
  {{template "textarea" newField .Form "reason" "appointments.cancellationReason" "required" true "rows" 4 "hint" (t "appointments.cancellationHint")}}
  <div class="row"><button class="button danger">{{t "appointments.cancel"}}</button></div>
</form>
{{end}}
