{{define "layout" -}}
<!doctype html>
<html lang="{{.Language}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{template "title" .Data}} · {{t "site.name"}}</title>
  <link rel="icon" href="{{getStaticURL "logo.svg"}}">
  <link rel="stylesheet" href="{{getStaticURL "backoffice.css"}}">
  <script type="module" src="{{getStaticURL "forms.js"}}"></script>
  <script type="module" src="{{getStaticURL "combobox.js"}}"></script>
  <script type="module" src="{{getStaticURL "back-links.js"}}"></script>
</head>
<body>
{{if .Member.IsActive}}
  <div class="shell">
    <header class="sidebar">
      <a class="skip-link" href="#content">{{t "site.skipToContent"}}</a>
      <div class="sidebar-content">
        {{template "brand"}}
        <button class="button quiet" popovertarget="menu">{{template "icon" "menu"}}{{t "site.menu"}}</button>
        <div id="menu" class="menu" popover>
          <nav class="navigation" aria-label="{{t "site.navigation"}}">
            {{range .Navigation}}
              <a href="{{.Path}}"{{if eq .Path $.CurrentEntryPath}} aria-current="page"{{end}}>{{template "icon" .Icon}}{{t .Label}}</a>
            {{end}}
          </nav>
          <div class="account">
            <div>
              <strong>{{.Member.GetDisplayName}}</strong>
              <p class="muted">{{or .Member.OfficeName (t (print "role." .Member.Role))}}</p>
            </div>
            <div class="row spread">
              {{template "languageSwitch" .}}
              <form method="post" action="/admin/sign-out">
                <button class="button quiet">{{template "icon" "sign-out"}}{{t "site.signOut"}}</button>
              </form>
            </div>
          </div>
        </div>
      </div>
    </header>
    <main id="content" class="page" tabindex="-1">
      {{template "flashes" .}}
      {{template "content" .Data}}
    </main>
  </div>
{{else}}
  <main class="guest-page">
    <div class="row spread">{{template "brand"}}{{template "languageSwitch" .}}</div>
    {{template "flashes" .}}
    {{template "content" .Data}}
  </main>
{{end}}
</body>
</html>
{{end}}

{{define "brand"}}
<a class="brand" href="/admin">
  <img src="{{getStaticURL "logo.svg"}}" width="36" height="36" alt="">
  <span><span class="brand-name">{{t "site.name"}}</span> <span class="muted">{{t "site.subtitle"}}</span></span>
</a>
{{end}}

{{define "languageSwitch"}}
{{if .ReloadURL}}
<form method="post" action="/admin/language">
  <input type="hidden" name="returnTo" value="{{.ReloadURL}}">
  <button class="button quiet" name="language" value="{{t "site.otherLanguageTag"}}" lang="{{t "site.otherLanguageTag"}}">{{t "site.otherLanguageName"}}</button>
</form>
{{end}}
{{end}}

{{define "flashes"}}
{{range .Flashes}}<p class="notice success no-print" role="status">{{template "icon" "check"}}{{.}}</p>{{end}}
{{range .ErrorFlashes}}<p class="notice danger no-print" role="alert">{{template "icon" "alert"}}{{.}}</p>{{end}}
{{end}}
