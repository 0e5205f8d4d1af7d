{{/*
Each field takes the result of `newField FORM NAME LABEL_ID [OPTION VALUE]...`.
Options of every field: hint (translated text), required, optional (marks the label),
and id (when two forms on a page share a field name).
*/}}

{{/* Options: type, autocomplete, inputmode, placeholder, min, max, autofocus. */}}
{{define "input"}}
<div class="field">
  {{template "fieldLabel" .}}
  <input {{template "fieldAttributes" .}} type="{{or .Options.type "text"}}" value="{{.Value}}" autocomplete="{{or .Options.autocomplete "off"}}"
    {{- with .Options.inputmode}} inputmode="{{.}}"{{end}}
    {{- with .Options.placeholder}} placeholder="{{.}}"{{end}}
    {{- with .Options.min}} min="{{.}}"{{end}}
    {{- with .Options.max}} max="{{.}}"{{end}}>
  {{template "fieldMessages" .}}
</div>
{{end}}

{{/* Options: rows. HTML parsers drop the line break that follows the start tag. */}}
{{define "textarea"}}
<div class="field">
  {{template "fieldLabel" .}}
  <textarea {{template "fieldAttributes" .}} rows="{{or .Options.rows 6}}">
{{.Value}}</textarea>
  {{template "fieldMessages" .}}
</div>
{{end}}

{{/* Options: choices ([]web.Choice), blank (translated label of an empty first choice). */}}
{{define "select"}}
<div class="field">
  {{template "fieldLabel" .}}
  <select {{template "fieldAttributes" .}}>
    {{with .Options.blank}}<option value="">{{.}}</option>{{end}}
    {{range .Options.choices}}<option value="{{.Value}}"{{if eq .Value $.Value}} selected{{end}}>{{.Label}}</option>{{end}}
  </select>
  {{template "fieldMessages" .}}
</div>
{{end}}

{{/* Options: choices ([]web.Choice). */}}
{{define "radios"}}
<fieldset class="field"{{with .GetDescriptionIDs}} aria-describedby="{{.}}"{{end}}>
  <legend>{{t .Label}}</legend>
  {{range .Options.choices}}
    <div><label class="choice">
      <input type="radio" name="{{$.Name}}" value="{{.Value}}"{{if eq .Value $.Value}} checked{{end}}{{if $.Options.required}} required{{end}}>
      <span>{{.Label}}{{with .Detail}} <span class="muted">{{.}}</span>{{end}}</span>
    </label></div>
  {{end}}
  {{template "fieldMessages" .}}
</fieldset>
{{end}}

{{define "checkbox"}}
<div class="field">
  <div><label class="choice"><input {{template "fieldAttributes" .}} type="checkbox"{{if .Value}} checked{{end}}>{{t .Label}}</label></div>
  {{template "fieldMessages" .}}
</div>
{{end}}

{{/* Options: accept, multiple, maxBytes (an int64, checked in the browser before the upload). */}}
{{define "fileInput"}}
<div class="field">
  {{template "fieldLabel" .}}
  <input {{template "fieldAttributes" .}} type="file"
    {{- with .Options.accept}} accept="{{.}}"{{end}}
    {{- with .Options.maxBytes}} data-max-bytes="{{.}}" data-size-error="{{t "form.fileOverLimit" "Limit" (formatBytes .)}}"{{end}}
    {{- if .Options.multiple}} multiple{{end}}>
  {{template "fieldMessages" .}}
</div>
{{end}}

{{/* Options: source (a URL that answers ?query= with Request.SendChoices), placeholder. */}}
{{define "combobox"}}
<div class="field">
  {{template "fieldLabel" .}}
  <div class="combobox" data-source="{{.Options.source}}" data-empty-text="{{t "form.noSuggestions"}}" data-error-text="{{t "form.suggestionsFailed"}}">
    <input {{template "fieldAttributes" .}} type="text" value="{{.Value}}" placeholder="{{.Options.placeholder}}" autocomplete="off"
      role="combobox" aria-autocomplete="list" aria-expanded="false" aria-controls="{{.ID}}-options">
    <ul id="{{.ID}}-options" role="listbox" aria-label="{{t "form.suggestions"}}" hidden></ul>
    <p class="muted" role="status"></p>
  </div>
  {{template "fieldMessages" .}}
</div>
{{end}}

{{/* A combobox of offices, which officepicker.Picker fills and reads. */}}
{{define "officeInput"}}
{{template "combobox" .WithOptions "source" "/admin/office-suggestions" "placeholder" (t "officeInput.placeholder")}}
{{end}}

{{/* The argument is a *web.Form. It goes first inside the <form>. */}}
{{define "formErrors"}}
{{if .HasErrors}}
<p class="notice danger" role="alert" data-unsaved>{{template "icon" "alert"}}
  <span>{{or (.GetError "") (t "form.hasErrors")}}{{if .HasFiles}} {{t "form.chooseFilesAgain"}}{{end}}</span>
</p>
{{end}}
{{end}}

{{define "fieldLabel"}}<label for="{{.ID}}">{{t .Label}}{{if .Options.optional}} <span class="muted">{{t "form.optional"}}</span>{{end}}</label>{{end}}

{{define "fieldAttributes" -}}
id="{{.ID}}"
{{- if .Options.required}} required{{end}}
{{- if .Options.autofocus}} autofocus{{end}}
{{- if .Error}} aria-invalid="true"{{end}}
{{- with .GetDescriptionIDs}} aria-describedby="{{.}}"{{end}} name="{{.Name}}"
{{- end}}

{{define "fieldMessages"}}
{{with .Error}}<p id="{{$.ID}}-error" class="field-error">{{.}}</p>{{end}}
{{with .Options.hint}}<p id="{{$.ID}}-hint" class="muted">{{.}}</p>{{end}}
{{end}}
