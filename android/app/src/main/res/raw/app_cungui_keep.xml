<?xml version="1.0" encoding="utf-8"?>
<!--
  JavaScript refers to the icon by name, which resource shrinking cannot see.
  This file is not called keep.xml because React Native generates one.
-->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
