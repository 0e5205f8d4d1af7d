{{define "title"}}{{t "offices.title"}}{{end}}

{{define "content"}}
<div class="page-header">
  <div>
    <h1>{{t "offices.title"}}</h1>
    <p>{{t "offices.count" "Count" .MatchCount "Number" (formatNumber .MatchCount)}}</p>
  </div>
  <a class="button primary" href="/admin/offices/new">{{template "icon" "add"}}{{t "offices.add"}}</a>
</div>

<form class="filters" role="search" action="/admin/offices">
  {{template "input" newField .Form "query" "officeInput.placeholder" "type" "search"}}
  {{template "select" newField .Form "level" "offices.field.level" "choices" .Levels "blank" (t "offices.anyLevel")}}
  <button class="button">{{template "icon" "search"}}{{t "common.search"}}</button>
</form>

{{if .Offices}}
<div class="card">
  <table>
    <thead>
      <tr>
        <th>{{t "offices.field.name"}}</th><th>{{t "offices.field.code"}}</th><th>{{t "offices.field.region"}}</th>
        <th>{{t "offices.field.level"}}</th><th>{{t "common.status"}}</th>
      </tr>
    </thead>
    <tbody>
      {{range .Offices}}
      <tr class="linked">
        <th scope="row"><a href="/admin/offices/{{.ID}}">{{.Name}}</a> <p class="muted">{{.Address}}</p></th>
        <td data-label="{{t "offices.field.code"}}">{{.Code}}</td>
        <td data-label="{{t "offices.field.region"}}">{{.Region}}</td>
        <td data-label="{{t "offices.field.level"}}">{{t (print "offices.level." .Level)}}</td>
        <td>{{template "statusChip" .}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</div>
{{else if .Form.Values}}
  {{template "emptyState" buildMap "icon" "search" "title" "common.nothingFound" "hint" "common.nothingFoundHint" "href" "/admin/offices" "action" "common.reset"}}
{{else}}
  {{template "emptyState" buildMap "icon" "office" "title" "offices.empty" "hint" "offices.emptyHint"}}
{{end}}
{{template "pager" .Pager}}
{{end}}
