{{define "title"}}{{t "audit.title"}}{{end}}

{{define "content"}}
<div class="page-header">
  <div>
    <h1>{{t "audit.title"}}</h1>
    <p>{{t "audit.intro"}}</p>
  </div>
</div>

<form class="stack no-print" role="search" action="/admin/audit">
  <div class="filters">
    {{template "input" newField .Form "target" "audit.target" "type" "search" "placeholder" (t "audit.targetPlaceholder")}}
    {{template "combobox" newField .Form "staff" "audit.staff" "source" "/admin/audit/staff-suggestions" "placeholder" (t "audit.staffPlaceholder")}}
    {{template "select" newField .Form "action" "audit.actionColumn" "choices" .Actions "blank" (t "audit.anyAction")}}
  </div>
  <div class="filters">
    {{template "input" newField .Form "from" "audit.from" "type" "date"}}
    {{template "input" newField .Form "to" "audit.to" "type" "date"}}
    <button class="button">{{template "icon" "search"}}{{t "common.search"}}</button>
    <a class="button quiet" href="/admin/audit">{{t "common.reset"}}</a>
  </div>
</form>

{{if .Results}}
<div class="card">
  <table>
    <thead>
      <tr><th>{{t "audit.time"}}</th><th>{{t "audit.actionColumn"}}</th><th>{{t "audit.target"}}</th><th>{{t "audit.staff"}}</th></tr>
    </thead>
    <tbody>
      {{range .Results}}
      <tr>
        <td class="nowrap">{{formatDateTime .At $.Location}}</td>
        <th scope="row">{{index $.ActionLabels .Action}}</th>
        <td><a href="/admin/audit?target={{.TargetID}}">{{or .TargetLabel .TargetID}}</a></td>
        <td>{{or .StaffName .StaffEmail (t "audit.system")}}{{if .StaffName}} <p class="muted">{{.StaffEmail}}</p>{{end}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</div>
{{else}}
  {{template "emptyState" buildMap "icon" "search" "title" "common.nothingFound" "hint" "audit.emptyHint"}}
{{end}}
{{template "pager" .Pager}}
{{end}}
