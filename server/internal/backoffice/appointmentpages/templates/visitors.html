{{define "title"}}{{t "appointments.title"}}{{end}}

{{define "content"}}
{{$returnUrl := print "/admin/appointments?office=" .Office.ID "&date=" (.Date.Format "2006-01-02")}}
<div class="page-header">
  <div>
    <h1>{{t "appointments.title"}}</h1>
    <p>{{t (print "weekday." .Date.Weekday)}}, {{formatDate .Date}}. {{t "appointments.localTime"}}</p>
  </div>
  <div class="row no-print">
    <a class="button" href="/admin/appointments?office={{$.Office.ID}}&date={{(.Date.AddDate 0 0 -1).Format "2006-01-02"}}" aria-label="{{t "appointments.previousDay"}}">{{template "icon" "back"}}</a>
    <a class="button" href="/admin/appointments?office={{.Office.ID}}">{{t "appointments.today"}}</a>
    <a class="button" href="/admin/appointments?office={{$.Office.ID}}&date={{(.Date.AddDate 0 0 1).Format "2006-01-02"}}" aria-label="{{t "appointments.nextDay"}}">{{template "icon" "forward"}}</a>
  </div>
</div>
{{if not .IsOwnOffice}}
<p class="notice info">{{template "icon" "info"}}
  <span><strong>{{.Office.Name}}.</strong> {{t "appointments.unstaffed.notice"}} <a class="no-print" href="/admin/appointments">{{t "appointments.unstaffed.back"}}</a></span>
</p>
{{end}}
{{template "conflictNotice" .Summary}}

<div class="columns">
  <div class="stack">
    {{range $visitor := .Visitors}}
    <article class="card stack tight">
      <div class="row spread"><h2>{{.SlotStart.Format "15:04"}}–{{.SlotEnd.Format "15:04"}}</h2>{{template "statusChip" .Status}}</div>
      {{template "visitor" .}}
      {{if ne .Status "cancelled"}}
      <form class="row no-print" method="post" action="/admin/appointments/{{.ID}}/attendance">
        <input type="hidden" name="returnUrl" value="{{$returnUrl}}">
        {{range $.AttendanceStatuses}}
          {{if $visitor.CanRecordAttendance . $.Now}}<button class="button" name="status" value="{{.}}">{{t (print "appointments.mark." .)}}</button>{{end}}
        {{end}}
        {{if .CanOfficeCancel $.Now}}<a class="button danger" href="/admin/appointments/{{.ID}}/cancel?returnUrl={{$returnUrl}}">{{t "appointments.cancel"}}</a>{{end}}
      </form>
      {{end}}
    </article>
    {{else}}
      {{template "emptyState" buildMap "icon" "people" "title" "appointments.empty" "hint" "appointments.emptyHint"}}
    {{end}}
  </div>

  <div class="stack no-print">
    <form class="card stack" action="/admin/appointments">
      <input type="hidden" name="office" value="{{.Office.ID}}">
      {{template "input" newField .Form "date" "appointments.date" "type" "date" "required" true}}
      <button class="button">{{t "appointments.show"}}</button>
    </form>
    <section class="card stack">
      <h2>{{t "appointments.upcoming"}}</h2>
      {{with .Summary.Days}}
      <ul class="list">
        {{range .}}
        <li>
          <a class="grow" href="/admin/appointments?office={{$.Office.ID}}&date={{.Date.Format "2006-01-02"}}">{{formatDate .Date}}</a>
          <span class="chip">{{t "appointments.count" "Count" .BookingCount}}</span>
        </li>
        {{end}}
      </ul>
      {{else}}<p class="muted">{{t "appointments.noUpcoming"}}</p>{{end}}
    </section>
    {{with .UnstaffedOffices}}
    <section class="card stack">
      <h2>{{t "appointments.unstaffed.title"}}</h2>
      <ul class="list">
        {{range .}}
        <li>
          <a class="grow" href="/admin/appointments?office={{.ID}}&date={{.FirstDate.Format "2006-01-02"}}">{{.Name}}</a>
          <span class="chip">{{t "appointments.count" "Count" .BookingCount}}</span>
        </li>
        {{end}}
      </ul>
    </section>
    {{end}}
  </div>
</div>
{{end}}
