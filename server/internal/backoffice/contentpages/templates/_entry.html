{{/* The argument is a content.Status. */}}
{{define "statusChip"}}<span class="chip {{if eq . "published"}}success{{else if eq . "scheduled"}}info{{else}}neutral{{end}}">{{t (print "content.status." .)}}</span>{{end}}

{{/* The templates below take an entryFormView. */}}
{{define "entryTitle"}}{{or .Stored.Title (t (.GetMessageID "new"))}}{{end}}

{{/* The page defines "preview", "textFields" and "mediaFields". */}}
{{define "entryForm"}}
{{template "backLink" buildMap "href" .Path "label" (.GetMessageID "list")}}
<header class="page-header">
  <h1>{{template "entryTitle" .}}</h1>
  {{if and (eq .Kind.Name "news") (eq .Status "published")}}<a class="button" href="{{.GetSharePath}}">{{template "icon" "view"}}{{t "content.news.publicPage"}}</a>{{end}}
</header>
<form method="post" enctype="multipart/form-data" class="stack" action="{{.FormPath}}">
  {{template "formErrors" .Form}}
  {{if and (.Form.Get "intent") (not .Form.HasErrors)}}
    <p class="notice warning" role="status" data-unsaved>{{template "icon" "info"}}{{t "content.notSaved"}}</p>
  {{end}}
  <input type="hidden" name="newId" value="{{.Form.Get "newId"}}">
  <input type="hidden" name="version" value="{{.Form.Get "version"}}">
  <div class="columns">
    <div class="stack">
      {{if eq (.Form.Get "intent") "preview"}}
        <section class="card stack" aria-labelledby="preview-heading">
          <h2 id="preview-heading" class="muted">{{t "content.preview"}}</h2>
          {{template "preview" .}}
        </section>
      {{end}}
      <div class="card stack">{{template "textFields" .}}</div>
      <section id="media" class="card stack" aria-labelledby="media-heading">
        <h2 id="media-heading">{{t (.GetMessageID "media")}}</h2>
        {{with .Form.GetError "media"}}<p id="field-media-error" class="field-error">{{.}}</p>{{end}}
        {{range .Media}}<input type="hidden" name="mediaId" value="{{.ID}}">{{end}}
        {{template "mediaFields" .}}
      </section>
    </div>
    {{template "publicationPanel" .}}
  </div>
</form>
{{if .Stored.Version}}
  <form method="post" action="{{.Path}}/{{.Stored.ID}}/delete">
    <button class="button quiet danger" data-confirm="{{t "content.confirmDelete" "Title" .Stored.Title}}">{{template "icon" "delete"}}{{t "common.delete"}}</button>
  </form>
{{end}}
{{end}}

{{define "publicationPanel"}}
<section class="card stack sticky" aria-labelledby="publication-heading">
  <div class="row spread"><h2 id="publication-heading">{{t "content.publication"}}</h2>{{template "statusChip" .Status}}</div>
  {{template "input" newField .Form "publishedAt" "content.field.publishedAt" "type" "datetime-local" "hint" (t "content.field.publishedAtHint")}}
  <div class="stack tight">
    <button class="button" name="intent" value="preview" formnovalidate>{{template "icon" "view"}}{{t "content.preview"}}</button>
    {{if eq .Status "draft"}}
      <button class="button" name="intent" value="draft">{{t "content.saveDraft"}}</button>
      <button class="button primary" name="intent" value="publish">{{t "content.publish"}}</button>
    {{else}}
      <button class="button" name="intent" value="draft">{{t "content.unpublish"}}</button>
      <button class="button primary" name="intent" value="publish">{{t "common.save"}}</button>
    {{end}}
  </div>
</section>
{{end}}

{{define "mediaList"}}
{{if .Media}}
<ul class="gallery{{if eq .Kind.Name "story"}} portrait{{end}}">
  {{range $index, $media := .Media}}
    <li><fieldset class="stack tight" aria-label="{{.FileName}}">
      <img src="/admin/media/{{.ThumbnailID}}" alt="">
      <p class="muted">{{if eq .Kind "video"}}<strong>{{t "content.news.video"}}</strong> · {{end}}{{.FileName}} · <span class="nowrap">{{formatBytes .SizeBytes}}</span></p>
      {{if eq $.Kind.Name "story"}}{{template "textarea" newField $.Form .GetCaptionField "content.story.caption" "rows" 4}}{{end}}
      <div class="field">
        <label for="position-{{.ID}}">{{t "content.field.position"}}</label>
        <input id="position-{{.ID}}" name="position-{{.ID}}" type="number" min="1" value="{{$.GetPosition $index}}">
      </div>
      <label class="choice"><input type="checkbox" name="remove-{{.ID}}">{{t "content.field.remove"}}</label>
    </fieldset></li>
  {{end}}
</ul>
{{end}}
{{end}}

{{define "photosField"}}
{{template "fileInput" newField .Form "photos" (.GetMessageID "addPhotos") "accept" "image/jpeg,image/png" "multiple" true
  "maxBytes" .MaxBytes.photo "hint" (t "content.field.photosHint" "Limit" (formatBytes .MaxBytes.photo))}}
{{end}}

{{define "uploadButton"}}
<div><button class="button" name="intent" value="upload" formaction="{{.FormPath}}#media" formnovalidate>{{template "icon" "up"}}{{t "content.upload"}}</button></div>
{{end}}
