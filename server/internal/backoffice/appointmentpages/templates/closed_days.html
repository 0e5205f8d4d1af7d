{{define "title"}}{{t "closedDays.title"}}{{end}}

{{define "content"}}
{{template "scheduleHeader" "closedDays"}}
{{template "conflictNotice" .Summary}}

<div class="columns">
  {{if .Days}}
  <div class="card">
    <table>
      <thead>
        <tr><th>{{t "appointments.date"}}</th><th>{{t "closedDays.reason"}}</th><th><span class="visually-hidden">{{t "common.actions"}}</span></th></tr>
      </thead>
      <tbody>
        {{range .Days}}
        <tr>
          <th scope="row" class="nowrap">{{formatDate .Date}} <span class="muted">{{t (print "weekday." .Date.Weekday)}}</span></th>
          <td>{{.Reason}}</td>
          <td class="actions">
            <form method="post" action="/admin/schedule/closed-days/{{.Date.Format "2006-01-02"}}/delete">
              <button class="button quiet" aria-label="{{t "closedDays.reopenDate" "Date" (formatDate .Date)}}">{{t "closedDays.reopen"}}</button>
            </form>
          </td>
        </tr>
        {{end}}
      </tbody>
    </table>
  </div>
  {{else}}
    {{template "emptyState" buildMap "icon" "calendar" "title" "closedDays.empty" "hint" "closedDays.emptyHint"}}
  {{end}}

  <form class="card stack" method="post">
    <h2>{{t "closedDays.new"}}</h2>
    {{template "formErrors" .Form}}
    {{template "input" newField .Form "date" "appointments.date" "type" "date" "required" true}}
    {{template "input" newField .Form "lastDate" "holidays.lastDate" "type" "date" "optional" true "hint" (t "holidays.lastDateHint")}}
    {{template "input" newField .Form "reason" "closedDays.reason" "optional" true}}
    <button class="button primary">{{t "common.add"}}</button>
  </form>
</div>
{{end}}
