{{define "title"}}{{t "topics.title"}}{{end}}

{{define "content"}}
<div class="page-header">
  <div>
    <h1>{{t "topics.title"}}</h1>
    <p>{{t "topics.intro"}}</p>
  </div>
  <a class="button primary" href="/admin/topics/new">{{template "icon" "add"}}{{t "topics.add"}}</a>
</div>

<div class="card">
  <table>
    <thead>
      <tr><th>{{t "topics.titleRu"}}</th><th>{{t "topics.titleEn"}}</th><th>{{t "topics.position"}}</th><th>{{t "common.status"}}</th></tr>
    </thead>
    <tbody>
      {{range .}}
      <tr class="linked">
        <th scope="row"><a href="/admin/topics/{{.ID}}" lang="ru">{{.Title.Ru}}</a></th>
        <td lang="en">{{.Title.En}}</td>
        <td data-label="{{t "topics.position"}}">{{.Position}}</td>
        <td>{{if .IsActive}}<span class="chip success">{{t "topics.offered"}}</span>{{else}}<span class="chip">{{t "topics.hidden"}}</span>{{end}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</div>
{{end}}
