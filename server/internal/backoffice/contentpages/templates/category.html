{{define "title"}}{{if .StoredID}}{{t "content.category.edit"}}{{else}}{{t "content.category.new"}}{{end}}{{end}}

{{define "content"}}
{{template "backLink" buildMap "href" "/admin/categories" "label" "content.category.list"}}
<header class="page-header"><h1>{{template "title" .}}</h1></header>
<form method="post" class="card stack narrow">
  {{template "formErrors" .Form}}
  <input type="hidden" name="newId" value="{{.Form.Get "newId"}}">
  <input type="hidden" name="collection" value="{{.Form.Get "collection"}}">
  {{template "input" newField .Form "title" "content.category.title" "required" true}}
  {{template "select" newField .Form "parentId" "content.category.parent" "choices" .ParentChoices "blank" (t (print "content.collection." (.Form.Get "collection")))}}
  <div class="row">
    <button class="button primary">{{t "common.save"}}</button>
    <a class="button quiet" href="/admin/categories">{{t "common.cancel"}}</a>
  </div>
</form>
{{with .StoredID}}
  <form method="post" action="/admin/categories/{{.}}/delete">
    <button class="button quiet danger" data-confirm="{{t "content.category.confirmDelete"}}">{{template "icon" "delete"}}{{t "common.delete"}}</button>
  </form>
{{end}}
{{end}}
