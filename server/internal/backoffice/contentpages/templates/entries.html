{{define "title"}}{{t (.GetMessageID "list")}}{{end}}

{{define "content"}}
<header class="page-header">
  <h1>{{template "title" .}}</h1>
  <a class="button primary" href="{{.Path}}/new">{{template "icon" "add"}}{{t (.GetMessageID "create")}}</a>
</header>
<form class="filters" method="get" role="search">
  {{template "input" newField .Form "query" "content.field.title" "type" "search"}}
  {{template "select" newField .Form "status" "common.status" "choices" .StatusChoices "blank" (t "content.status.any")}}
  <button class="button">{{template "icon" "search"}}{{t "common.search"}}</button>
  {{if .IsFiltered}}<a class="button quiet" href="{{.Path}}">{{t "common.reset"}}</a>{{end}}
</form>
{{if .Entries}}
<div class="card">
  <table>
    <thead>
      <tr><th scope="col">{{t "content.field.title"}}</th><th scope="col">{{t "common.status"}}</th><th scope="col">{{t "content.field.publishedAt"}}</th></tr>
    </thead>
    <tbody>
      {{range .Entries}}
      <tr>
        <th scope="row">
          <div class="row">
            {{if eq $.Kind.Name "document"}}<span class="icon-circle">{{template "icon" "document"}}</span>
            {{else if .Media}}<img class="thumbnail" src="/admin/media/{{(index .Media 0).ThumbnailID}}" alt="">
            {{else}}<span class="thumbnail"></span>{{end}}
            <div class="grow"><a href="{{$.Path}}/{{.ID}}">{{.Title}}</a>{{with .Group}}<p class="muted">{{.}}</p>{{end}}</div>
          </div>
        </th>
        <td>{{template "statusChip" .GetStatus $.Now}}</td>
        <td class="nowrap">{{if .IsPublished}}{{formatDateTime .PublishedAt $.Location}}{{end}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</div>
{{else if .IsFiltered}}
  {{template "emptyState" buildMap "icon" "search" "title" "common.nothingFound" "hint" "common.nothingFoundHint"}}
{{else}}
  {{template "emptyState" buildMap "icon" .Icon "title" (.GetMessageID "empty") "hint" (.GetMessageID "emptyHint")}}
{{end}}
{{template "pager" .Pager}}
{{end}}
