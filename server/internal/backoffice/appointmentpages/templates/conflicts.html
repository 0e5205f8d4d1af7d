{{define "title"}}{{t "appointments.conflicts.title"}}{{end}}

{{define "content"}}
{{$returnUrl := print "/admin/appointments/conflicts?office=" .Office.ID}}
{{template "backLink" buildMap "href" (print "/admin/appointments?office=" .Office.ID) "label" "appointments.title"}}
<div class="page-header narrow">
  <div>
    <h1>{{t "appointments.conflicts.title"}}</h1>
    {{if .Conflicts}}<p>{{.Office.Name}}. {{t "appointments.conflicts.intro"}}</p>{{end}}
  </div>
</div>

<div class="stack narrow">
  {{range .Conflicts}}
  <article class="card stack tight">
    <div class="row spread">
      <h2>{{formatDateTime .SlotStart .SlotStart.Location}}</h2>
      <span class="chip warning">{{t (print "appointments.conflict." .Conflict)}}</span>
    </div>
    {{template "visitor" .Appointment}}
    <form class="row" method="post" action="/admin/appointments/{{.ID}}/keep">
      <input type="hidden" name="returnUrl" value="{{$returnUrl}}">
      <button class="button">{{t "appointments.keep"}}</button>
      <a class="button danger" href="/admin/appointments/{{.ID}}/cancel?returnUrl={{$returnUrl}}">{{t "appointments.cancel"}}</a>
    </form>
  </article>
  {{else}}
    {{template "emptyState" buildMap "icon" "check" "title" "appointments.conflicts.empty" "hint" "appointments.conflicts.emptyHint"}}
  {{end}}
</div>
{{end}}
