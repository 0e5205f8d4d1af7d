{{define "title"}}{{t "quiz.title"}}{{end}}

{{define "content"}}
<header class="page-header">
  <h1>{{t "quiz.title"}}</h1>
  <a class="button primary" href="/admin/quiz/new">{{template "icon" "add"}}{{t "quiz.new"}}</a>
</header>
{{if .Sets}}
<div class="card">
  <table>
    <thead><tr><th scope="col">{{t "quiz.set"}}</th><th scope="col">{{t "common.status"}}</th></tr></thead>
    <tbody>
      {{range .Sets}}
      <tr class="linked">
        <th scope="row"><a href="/admin/quiz/{{.ID}}">{{.Title}}</a>{{with .Description}}<p class="muted">{{.}}</p>{{end}}</th>
        <td>{{template "statusChip" .}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</div>
{{else}}
  {{template "emptyState" buildMap "icon" "quiz" "title" "quiz.empty" "hint" "quiz.emptyHint"}}
{{end}}
{{template "pager" .Pager}}
{{end}}
