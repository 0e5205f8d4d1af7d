{{define "title"}}{{t "holidays.title"}}{{end}}

{{define "content"}}
<div class="page-header">
  <div>
    <h1>{{t "holidays.title"}}</h1>
    <p>{{t "holidays.intro"}}</p>
  </div>
</div>

<nav class="row" aria-label="{{t "holidays.year"}}">
  {{range .Years}}<a class="pill" href="/admin/holidays?year={{.}}"{{if eq . $.Year}} aria-current="true"{{end}}>{{.}}</a>{{end}}
</nav>

<div class="columns">
  {{if .Holidays}}
  <div class="card">
    <table>
      <thead>
        <tr><th>{{t "holidays.date"}}</th><th>{{t "holidays.name"}}</th><th><span class="visually-hidden">{{t "common.actions"}}</span></th></tr>
      </thead>
      <tbody>
        {{range .Holidays}}
        <tr>
          <th scope="row" class="nowrap">{{formatDate .Date}} <span class="muted">{{t (print "weekday." .Date.Weekday)}}</span></th>
          <td>{{.Name}}</td>
          <td class="actions">
            <form method="post" action="/admin/holidays/{{.Date.Format "2006-01-02"}}/delete">
              <button class="button quiet danger" aria-label="{{t "holidays.delete" "Date" (formatDate .Date)}}"
                data-confirm="{{t "holidays.confirmDelete" "Date" (formatDate .Date)}}">{{t "common.delete"}}</button>
            </form>
          </td>
        </tr>
        {{end}}
      </tbody>
    </table>
  </div>
  {{else}}
    {{template "emptyState" buildMap "icon" "calendar" "title" "holidays.empty" "hint" "holidays.emptyHint"}}
  {{end}}

  <form class="card stack" method="post">
    <h2>{{t "holidays.new"}}</h2>
    {{template "formErrors" .Form}}
    {{template "input" newField .Form "name" "holidays.name" "required" true}}
    {{template "input" newField .Form "date" "holidays.date" "type" "date" "required" true}}
    {{template "input" newField .Form "lastDate" "holidays.lastDate" "type" "date" "optional" true "hint" (t "holidays.lastDateHint")}}
    <button class="button primary">{{t "common.add"}}</button>
  </form>
</div>
{{end}}
