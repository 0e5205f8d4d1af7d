{{define "title"}}{{t "content.category.list"}}{{end}}

{{define "content"}}
<header class="page-header"><div><h1>{{template "title"}}</h1><p>{{t "content.category.hint"}}</p></div></header>
<div class="grid">
  {{range .}}
  <section class="card stack" aria-labelledby="{{.Collection}}-heading">
    <div class="row spread">
      <h2 id="{{.Collection}}-heading">{{t (print "content.collection." .Collection)}}</h2>
      <a class="button" href="/admin/categories/new?collection={{.Collection}}">{{template "icon" "add"}}{{t "content.category.create"}}</a>
    </div>
    {{with .Nodes}}
    <ul class="list">
      {{range $node := .}}
      <li>
        {{range .Path}}{{if ne .ID $node.ID}}<span class="icon"></span>{{end}}{{end}}
        {{template "icon" "folder"}}
        <a class="grow" href="/admin/categories/{{.ID}}">{{range .Path}}{{if ne .ID $node.ID}}<span class="visually-hidden">{{.Title}}: </span>{{end}}{{end}}{{.Title}}</a>
      </li>
      {{end}}
    </ul>
    {{else}}
    <p>{{t "content.category.empty"}}</p>
    {{end}}
  </section>
  {{end}}
</div>
{{end}}
