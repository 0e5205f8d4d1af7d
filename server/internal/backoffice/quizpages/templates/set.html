{{define "title"}}{{or .Stored.Title (t "quiz.new")}}{{end}}

{{define "content"}}
{{template "backLink" buildMap "href" "/admin/quiz" "label" "quiz.title"}}
<header class="page-header"><h1>{{template "title" .}}</h1></header>
<form method="post" class="stack" action="/admin/quiz/{{.Stored.ID}}">
  {{template "formErrors" .Form}}
  <input type="hidden" name="version" value="{{.Form.Get "version"}}">
  <div class="columns">
    <div class="stack">
      <div class="card stack">
        {{template "input" newField .Form "title" "quiz.field.title" "required" true}}
        {{template "textarea" newField .Form "description" "quiz.field.description" "rows" 2 "optional" true}}
      </div>
      {{range .Questions}}
      <fieldset class="card stack" aria-labelledby="question-{{.Number}}-heading">
        <h2 id="question-{{.Number}}-heading">{{t "quiz.question" "Number" .Number}}</h2>
        {{template "textarea" newField $.Form .Fields.Text "quiz.field.text" "rows" 2}}
        {{range $index, $name := .Fields.Options}}
          {{template "input" newField $.Form $name (print "quiz.option." $index) "optional" (ge $index 2)}}
        {{end}}
        {{template "select" newField $.Form .Fields.CorrectIndex "quiz.field.correctIndex" "choices" $.OptionChoices "blank" (t "quiz.notChosen")}}
        {{template "textarea" newField $.Form .Fields.Explanation "quiz.field.explanation" "rows" 3}}
      </fieldset>
      {{end}}
    </div>
    <section class="card stack sticky" aria-labelledby="publication-heading">
      <div class="row spread"><h2 id="publication-heading">{{t "content.publication"}}</h2>{{template "statusChip" .Stored}}</div>
      {{/* Enter presses the first button, which therefore keeps the status. */}}
      {{if .Stored.IsPublished}}
        <p class="muted">{{t "quiz.publishedHint"}}</p>
        <button class="button primary" name="intent" value="publish">{{t "common.save"}}</button>
        <button class="button" name="intent" value="draft">{{t "content.unpublish"}}</button>
      {{else}}
        <p class="muted">{{t "quiz.draftHint"}}</p>
        <button class="button" name="intent" value="draft">{{t "content.saveDraft"}}</button>
        <button class="button primary" name="intent" value="publish">{{t "content.publish"}}</button>
      {{end}}
    </section>
  </div>
</form>
{{if .Stored.Version}}
  <form method="post" action="/admin/quiz/{{.Stored.ID}}/delete">
    <button class="button quiet danger" data-confirm="{{t "quiz.confirmDelete" "Title" .Stored.Title}}">{{template "icon" "delete"}}{{t "common.delete"}}</button>
  </form>
{{end}}
{{end}}
