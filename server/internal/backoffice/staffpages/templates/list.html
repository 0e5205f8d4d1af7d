{{define "title"}}{{t "staff.title"}}{{end}}

{{define "content"}}
<div class="page-header">
  <h1>{{t "staff.title"}}</h1>
  <a class="button primary" href="/admin/staff/new">{{template "icon" "add"}}{{t "staff.add"}}</a>
</div>

<form class="filters" role="search" action="/admin/staff">
  {{template "input" newField .Form "query" "staff.query" "type" "search"}}
  {{template "officeInput" newField .Form "office" "staff.office"}}
  {{template "select" newField .Form "role" "staff.role" "choices" .Roles "blank" (t "staff.anyRole")}}
  <button class="button">{{template "icon" "search"}}{{t "common.search"}}</button>
</form>

{{if .Members}}
<div class="card">
  <table>
    <thead>
      <tr><th>{{t "staff.member"}}</th><th>{{t "staff.role"}}</th><th>{{t "staff.office"}}</th><th>{{t "staff.access"}}</th></tr>
    </thead>
    <tbody>
      {{range .Members}}
      <tr class="linked">
        <th scope="row"><a href="/admin/staff/{{.ID}}">{{.GetDisplayName}}</a>{{if .Name}} <p class="muted">{{.Email}}</p>{{end}}</th>
        <td>{{t (print "role." .Role)}}</td>
        <td>{{.OfficeName}}</td>
        <td>{{template "accessChip" .}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</div>
{{else}}
  {{template "emptyState" buildMap "icon" "search" "title" "common.nothingFound" "hint" "common.nothingFoundHint" "href" "/admin/staff" "action" "common.reset"}}
{{end}}
{{template "pager" .Pager}}
{{end}}
