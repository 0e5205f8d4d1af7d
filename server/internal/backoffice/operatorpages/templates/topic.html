{{define "title"}}{{if .IsNew}}{{t "topics.new"}}{{else}}{{t "topics.edit"}}{{end}}{{end}}

{{define "content"}}
{{template "backLink" buildMap "href" "/admin/topics" "label" "topics.title"}}
<div class="page-header"><h1>{{template "title" .}}</h1></div>

<form class="card stack narrow" method="post">
  {{template "formErrors" .Form}}
  {{template "input" newField .Form "titleRu" "topics.titleRu" "required" true}}
  {{template "input" newField .Form "titleEn" "topics.titleEn" "required" true}}
  {{template "input" newField .Form "position" "topics.position" "type" "number" "min" "0" "required" true "hint" (t "topics.positionHint")}}
  {{template "checkbox" newField .Form "isActive" "topics.isActive" "hint" (t "topics.isActiveHint")}}
  <div class="row">
    <button class="button primary">{{t "common.save"}}</button>
    <a class="button quiet" href="/admin/topics">{{t "common.cancel"}}</a>
  </div>
</form>
{{end}}
